"""Authorized access to stored files."""
