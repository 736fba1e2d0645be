"""Enumerations shared by the database models and the HTTP schemas."""

from enum import StrEnum


class Role(StrEnum):
    GOLFER = "golfer"
    COACH = "coach"


class Units(StrEnum):
    METRIC = "metric"
    IMPERIAL = "imperial"


class SessionMode(StrEnum):
    FREE = "free"
    DISTANCE = "distance"
    START_LINE = "startLine"
    CONSISTENCY = "consistency"


class DrillMode(StrEnum):
    DISTANCE = "distance"
    START_LINE = "startLine"
    CONSISTENCY = "consistency"


class Surface(StrEnum):
    INDOOR = "indoor"
    OUTDOOR = "outdoor"


class AdviceCode(StrEnum):
    START_LINE = "startLine"
    SPEED_CONTROL = "speedControl"
    DISTANCE_CONTROL = "distanceControl"
    WITHIN_THRESHOLDS = "withinThresholds"


class CoachLinkStatus(StrEnum):
    ACTIVE = "active"
    ENDED = "ended"
