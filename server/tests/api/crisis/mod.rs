mod exercises;
mod levels;
mod notifications;
