"""The access levels of routes. A route declares one of the aliases at the end of this module."""

from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from tournelle.accounts.access import Caller, Member, check_planning_right, load_caller, load_member
from tournelle.accounts.tokens import Claims, decode_token
from tournelle.database import DatabaseSession

bearer_scheme = HTTPBearer(bearerFormat="JWT")


async def provide_claims(
    credentials: Annotated[HTTPAuthorizationCredentials, Depends(bearer_scheme)],
) -> Claims:
    return decode_token("access", credentials.credentials)


# Only the signature is verified. Pass the claims to `load_member` before trusting them.
AccessClaims = Annotated[Claims, Depends(provide_claims)]


def provide_caller(claims: AccessClaims, session: DatabaseSession) -> Caller:
    return load_caller(session, claims)


def provide_member(claims: AccessClaims, session: DatabaseSession) -> Member:
    return load_member(session, claims)


def provide_pushing_member(claims: AccessClaims, session: DatabaseSession) -> Member:
    return load_member(session, claims, allows_push_only=True)


def provide_coordinator(claims: AccessClaims, session: DatabaseSession) -> Member:
    member = load_member(session, claims)
    check_planning_right(member.practitioner)
    return member


# Any signed-in account, with or without a practice.
CurrentAccount = Annotated[Caller, Depends(provide_caller)]
# An active member of a practice.
CurrentMember = Annotated[Member, Depends(provide_member)]
# An active member, or a locum in her grace period, for whom `is_push_only` is true.
PushingMember = Annotated[Member, Depends(provide_pushing_member)]
# An active member with the planning right.
CurrentCoordinator = Annotated[Member, Depends(provide_coordinator)]
