//! Imported Météo-France bulletins.
