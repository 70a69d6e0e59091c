def build_hazard_body(**overrides):
    return {"kind": "accident", "lat": 31.78, "lng": -103.35} | overrides


async def create_hazard(driver_client, **overrides):
    response = await driver_client.post("/hazards", json=build_hazard_body(**overrides))
    return response.raise_for_status().json()


async def list_hazards(client, active=1):
    response = await client.get("/hazards", params={"active": active})
    return response.raise_for_status().json()["items"]
