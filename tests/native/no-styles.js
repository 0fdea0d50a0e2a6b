// Only Metro compiles style sheets.
