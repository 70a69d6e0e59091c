"""Trucks, trailers, floats and presets."""
