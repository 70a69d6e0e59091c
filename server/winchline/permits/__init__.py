"""Oversize permits."""
