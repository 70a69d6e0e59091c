from pathlib import Path

SERVER_DIRECTORY = Path(__file__).resolve().parent.parent
PROJECT_DIRECTORY = SERVER_DIRECTORY.parent
DATA_DIRECTORY = SERVER_DIRECTORY / ".data"
