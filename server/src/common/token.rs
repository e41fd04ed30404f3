use sha2::{Digest, Sha256};

/// Returns 32 bytes from a CSPRNG, as hex.
pub fn generate_token() -> String {
    hex::encode(rand::random::<[u8; 32]>())
}

/// Returns the stored form of `token`. With 256 bits of entropy it needs no salt or slow hash.
pub fn hash_token(token: &str) -> Vec<u8> {
    Sha256::digest(token).to_vec()
}
