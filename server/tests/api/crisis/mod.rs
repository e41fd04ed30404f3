mod exercises;
mod levels;
