mod database_outage;
mod database_proxy;
mod load;
mod random_scenario;
mod replicas;
