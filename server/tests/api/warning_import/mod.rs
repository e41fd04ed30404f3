mod bulletins;
mod forest_weather;
mod interfaces;
mod invalid_files;
mod notifications;
mod reissues;
mod vigilance;
