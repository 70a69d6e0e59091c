"""The sample company's photos, signatures and PDFs, drawn in code."""
