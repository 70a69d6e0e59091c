"""Hazard alerts."""
