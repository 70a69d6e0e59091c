"""The text that users read about a report, outside the report itself."""

from winchline.assets.models import Asset
from winchline.safety.answers import list_choices
from winchline.safety.catalog import CATALOGS
from winchline.safety.models import SafetyReport
from winchline.safety.rules import CATEGORY_LABELS, compute_post_accident_deadlines


def format_notification_title(report: SafetyReport, asset: Asset | None) -> str:
    if asset and report.answers["is_safe_to_operate"]:
        return f"Defect reported on {asset.unit_number}"
    if asset:
        return f"{asset.unit_number} is out of service"
    if report.answers.get("has_injuries"):
        return "Incident with injuries reported"
    return f"{CATEGORY_LABELS[report.category]} reported"


def format_notification_body(report: SafetyReport, driver_name: str) -> str:
    body = f"{driver_name}: {report.answers['description']}"
    if compute_post_accident_deadlines(report.answers):
        return f"Drug and alcohol tests may be required. {body}"
    if report.answers.get("needs_roadside_assistance"):
        return f"Roadside help needed. {body}"
    return body


def format_out_of_service_reason(report: SafetyReport) -> str:
    questions = CATALOGS[report.catalog_version][report.category]
    labels = next(question.options for question in questions if question.id == "defective_parts")
    parts = [labels[part].lower() for part in list_choices(report.answers["defective_parts"])]
    return f"Defect: {', '.join(parts)}"
