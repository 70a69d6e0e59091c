"""Changes to a user's role, status or existence, with their effects on jobs."""
