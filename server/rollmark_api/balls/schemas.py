from typing import Annotated

from pydantic import Field, StringConstraints

from rollmark_api.schemas import ApiModel, Timestamp, Uuid

# 512 bytes is the longest attribute value that a Bluetooth LE device can report.
DeviceText = Annotated[str, StringConstraints(max_length=512)]


class Ball(ApiModel):
    id: str = Field(
        pattern=r"^[0-9A-Za-z:_-]{1,64}$",
        description="The Bluetooth device id: a MAC address on Android, a UUID on iOS.",
    )
    owner_id: Uuid
    name: DeviceText
    firmware: DeviceText | None
    last_battery: int | None = Field(ge=0, le=100)
    last_seen: Timestamp
