use std::collections::HashMap;
use std::hash::Hash;

/// Keeps the order of `items` within each group.
pub fn group_by_key<Item, Key: Eq + Hash>(
    items: impl IntoIterator<Item = Item>,
    get_key: impl Fn(&Item) -> Key,
) -> HashMap<Key, Vec<Item>> {
    let mut groups: HashMap<Key, Vec<Item>> = HashMap::new();
    for item in items {
        groups.entry(get_key(&item)).or_default().push(item);
    }
    groups
}
