from fastapi import APIRouter

router = APIRouter(tags=["user_management"])
