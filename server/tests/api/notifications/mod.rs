mod content;
mod previews;
mod streams;
mod test_notification;
