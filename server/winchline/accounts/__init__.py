"""Authentication, users and companies."""
