from tests.access.case import ADMIN, MEMBERS, OFFICE, SIGNED_IN, AccessCase, Call

APPROVED_CALLERS = MEMBERS | {"inactive"}


async def prepare_join(company):
    return Call("/companies/join", json={"code": company.code})


async def prepare_user_update(company):
    return Call(f"/users/{company.driver.user_id}", json={"role": "office"})


async def prepare_decline(company):
    pending_user = await company.add_pending_user()
    return Call(f"/users/{pending_user.user_id}/decline")


CASES = {
    "createCompany": AccessCase(
        SIGNED_IN,
        Call("/companies", json={"name": "Llano Winch"}),
        conflicting_callers=APPROVED_CALLERS | {"pending"},
    ),
    "joinCompany": AccessCase(SIGNED_IN, prepare_join, conflicting_callers=APPROVED_CALLERS),
    "withdrawJoinRequest": AccessCase(
        SIGNED_IN, Call("/me/join-request"), conflicting_callers=APPROVED_CALLERS
    ),
    "deleteMe": AccessCase(SIGNED_IN, Call("/me"), conflicting_callers=ADMIN),
    "listUsers": AccessCase(OFFICE, Call("/users")),
    "updateUser": AccessCase(ADMIN, prepare_user_update, names_record=True),
    "declineJoinRequest": AccessCase(ADMIN, prepare_decline, names_record=True),
}
