mod notifications;
mod publication;
mod series;
