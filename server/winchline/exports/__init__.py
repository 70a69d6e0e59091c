"""Ticket PDFs and CSV files."""
