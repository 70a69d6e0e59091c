"""Driver positions."""
