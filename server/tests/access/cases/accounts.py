from tests.access.case import ADMIN, MEMBERS, PUBLIC, SIGNED_IN, AccessCase, Call
from tests.support.accounts import PASSWORD, sign_in
from tests.support.mail import request_reset_code


async def prepare_sign_in(company):
    return Call("/auth/login", json={"email": company.driver.email, "password": PASSWORD})


async def build_refresh_token_body(company):
    response = await sign_in(company.driver, company.driver.email)
    return {"refreshToken": response.json()["refreshToken"]}


async def prepare_refresh(company):
    return Call("/auth/refresh", json=await build_refresh_token_body(company))


async def prepare_sign_out(company):
    return Call("/auth/logout", json=await build_refresh_token_body(company))


async def prepare_reset_confirmation(company):
    code = await request_reset_code(company.driver)
    body = {"email": company.driver.email, "code": code, "password": PASSWORD}
    return Call("/auth/password-reset/confirm", json=body)


SIGN_UP_BODY = {"name": "Pat Quinn", "email": "pat@example.com", "password": PASSWORD}
PASSWORD_CHANGE_BODY = {"currentPassword": PASSWORD, "newPassword": "another password"}

CASES = {
    "getHealth": AccessCase(PUBLIC, Call("/health")),
    "signUp": AccessCase(PUBLIC, Call("/auth/signup", json=SIGN_UP_BODY)),
    "signIn": AccessCase(PUBLIC, prepare_sign_in),
    "refreshSession": AccessCase(PUBLIC, prepare_refresh),
    "signOut": AccessCase(PUBLIC, prepare_sign_out),
    "requestPasswordReset": AccessCase(
        PUBLIC, Call("/auth/password-reset", json={"email": "pat@example.com"})
    ),
    "confirmPasswordReset": AccessCase(PUBLIC, prepare_reset_confirmation),
    "getMe": AccessCase(SIGNED_IN, Call("/me")),
    "updateMe": AccessCase(SIGNED_IN, Call("/me", json={"name": "Pat Quinn"})),
    "changePassword": AccessCase(SIGNED_IN, Call("/me/password", json=PASSWORD_CHANGE_BODY)),
    "getCompany": AccessCase(MEMBERS, Call("/company")),
    "updateCompany": AccessCase(ADMIN, Call("/company", json={"blanketTX": True})),
    "regenerateCompanyCode": AccessCase(ADMIN, Call("/company/code")),
}
