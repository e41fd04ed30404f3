mod notifications;
mod publication;
mod updates;
