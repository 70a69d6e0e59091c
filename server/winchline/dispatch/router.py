from fastapi import APIRouter

from winchline.dispatch.fleet_router import router as fleet_router
from winchline.dispatch.job_router import router as job_router
from winchline.dispatch.signatures import router as signature_router

router = APIRouter()
router.include_router(fleet_router)
router.include_router(job_router)
router.include_router(signature_router)
