from typing import Annotated

from pydantic import Field, StringConstraints

from rollmark_api.schemas import ApiRecord, OpaqueId, Timestamp, Uuid

# 512 bytes is the longest attribute value that a Bluetooth LE device can report.
DeviceText = Annotated[str, StringConstraints(max_length=512)]


class Ball(ApiRecord):
    id: OpaqueId = Field(
        description="The Bluetooth device id: a MAC address on Android, a UUID on iOS."
    )
    owner_id: Uuid
    name: DeviceText
    firmware: DeviceText | None = None
    last_battery: int | None = Field(default=None, ge=0, le=100)
    last_seen: Timestamp
