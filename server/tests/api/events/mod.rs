mod audit_log;
mod notifications;
mod publication;
mod updates;
