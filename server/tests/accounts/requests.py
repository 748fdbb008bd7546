from tests.fixtures.accounts import PASSWORD


def sign_in(client, email, password=PASSWORD, **fields):
    return client.post("/auth/sign-in", json={"email": email, "password": password, **fields})


def join_practice(client, join_code):
    return client.post("/practices/join", json={"joinCode": join_code})


def get_membership(client):
    return client.get("/auth/me").json()["membership"]


def build_headers(tokens):
    return {"Authorization": f"Bearer {tokens['accessToken']}"}


def invite_member(client, email, **fields):
    body = {"email": email, "displayName": "Nora", **fields}
    return client.post("/practices/invitations", json=body)
