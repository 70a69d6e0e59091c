"""Waybill photos and signatures."""
