mod bulletins;
mod forest_weather;
mod interfaces;
mod invalid_files;
mod reissues;
mod vigilance;
