use std::net::{IpAddr, Ipv6Addr, SocketAddr};
use std::sync::Once;

use axum::extract::{ConnectInfo, FromRequestParts};
use axum::http::HeaderMap;
use axum::http::request::Parts;
use ipnet::IpNet;

use crate::error::{AppError, AppResult};
use crate::state::AppState;

const IPV6_PREFIX_MASK: Ipv6Addr = Ipv6Addr::from_bits(u128::MAX << 64);
const FORWARDED_FOR: &str = "x-forwarded-for";

static MISSING_PROXY_WARNING: Once = Once::new();

/// The client's IPv4 address or IPv6 /64 prefix. It is a rate-limit key: never store or log it.
#[derive(Clone, Copy, Hash)]
pub struct ClientAddress(pub IpAddr);

impl FromRequestParts<AppState> for ClientAddress {
    type Rejection = AppError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> AppResult<Self> {
        let ConnectInfo(peer) = ConnectInfo::<SocketAddr>::from_request_parts(parts, state)
            .await
            .map_err(AppError::internal)?;
        let proxies = &state.settings.trusted_proxies;
        if proxies.is_empty() && parts.headers.contains_key(FORWARDED_FOR) {
            MISSING_PROXY_WARNING.call_once(|| {
                tracing::warn!("X-Forwarded-For is ignored because TRUSTED_PROXIES is unset");
            });
        }
        Ok(Self(resolve_address(peer.ip(), &parts.headers, proxies)))
    }
}

/// Reads `X-Forwarded-For` from the right, up to the first address that is not a trusted proxy.
/// The client controls every entry to the left of that one.
fn resolve_address(peer: IpAddr, headers: &HeaderMap, trusted_proxies: &[IpNet]) -> IpAddr {
    let mut entries = headers
        .get_all(FORWARDED_FOR)
        .iter()
        .flat_map(|value| value.as_bytes().split(|byte| *byte == b','));
    let mut address = peer.to_canonical();
    while trusted_proxies.iter().any(|proxy| proxy.contains(&address))
        && let Some(forwarded) = entries.next_back().and_then(parse_entry)
    {
        address = forwarded.to_canonical();
    }
    match address {
        IpAddr::V4(_) => address,
        // One subscriber holds a whole /64.
        IpAddr::V6(address) => IpAddr::V6(address & IPV6_PREFIX_MASK),
    }
}

/// Some proxies append the client's port.
fn parse_entry(entry: &[u8]) -> Option<IpAddr> {
    let entry = str::from_utf8(entry).ok()?.trim();
    entry
        .parse()
        .or_else(|_| entry.parse::<SocketAddr>().map(|address| address.ip()))
        .ok()
}

#[cfg(test)]
mod tests {
    use super::*;

    fn resolve_behind_proxy(peer: &str, forwarded_for: &str) -> String {
        let mut headers = HeaderMap::new();
        headers.insert("x-forwarded-for", forwarded_for.parse().unwrap());
        let proxies = ["10.0.0.0/8".parse().unwrap()];
        resolve_address(peer.parse().unwrap(), &headers, &proxies).to_string()
    }

    #[test]
    fn ignores_the_header_of_an_untrusted_peer() {
        assert_eq!(resolve_behind_proxy("192.0.2.1", "192.0.2.2"), "192.0.2.1");
    }

    #[test]
    fn ignores_entries_that_the_client_prepended() {
        let address = resolve_behind_proxy("10.0.0.1", "192.0.2.9, 192.0.2.2, 10.0.0.2");
        assert_eq!(address, "192.0.2.2");
    }

    #[test]
    fn accepts_an_entry_with_a_port() {
        assert_eq!(
            resolve_behind_proxy("10.0.0.1", "192.0.2.2:4711"),
            "192.0.2.2"
        );
    }

    #[test]
    fn reduces_an_ipv6_address_to_its_prefix() {
        assert_eq!(
            resolve_behind_proxy("10.0.0.1", "2001:db8:1:2:3:4:5:6"),
            "2001:db8:1:2::"
        );
    }
}
