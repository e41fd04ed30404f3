//! Warnings, events, shelters, devices and notifications.
