"""The complete schema. A table is registered when its module is imported."""

import winchline.accounts.models
import winchline.assets.models
import winchline.core.mail
import winchline.core.rate_limits
import winchline.hazards.models
import winchline.jobs.models
import winchline.notifications.models
import winchline.permits.models
import winchline.safety.models
import winchline.tracking.models
import winchline.waybills.models  # noqa: F401
from winchline.core.database import Base

metadata = Base.metadata
