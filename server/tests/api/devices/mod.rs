mod registration;
mod retention;
