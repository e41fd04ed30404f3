//! Themes, articles, risks, files, info items and contacts.
