from tests.factories import read_json


async def test_profile_lists_each_membership_with_its_org(owner):
    assert read_json(await owner.get("/me"))["memberships"] == [
        {
            "id": str(owner.member.id),
            "role": "owner",
            "property_ids": [],
            "monthly_statement": False,
            "org": {
                "id": str(owner.member.org_id),
                "name": "Costa Stays",
                "currency": "EUR",
                "currency_precision": 2,
                "timezone": "UTC",
                "today": "2027-03-10",
            },
        }
    ]


async def test_changed_name_appears_in_the_team(owner):
    await owner.patch("/me", json={"name": " Inês Costa "})

    assert read_json(await owner.get("/members"))["items"][0]["name"] == "Inês Costa"


async def test_email_is_not_writable(owner):
    response = await owner.patch("/me", json={"email": "other@example.com"})

    assert "email" in read_json(response, 422)["fields"]
