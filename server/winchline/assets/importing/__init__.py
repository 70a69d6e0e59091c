"""Importing a fleet list from a CSV or XLSX file."""
