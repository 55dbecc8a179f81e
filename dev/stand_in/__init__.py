"""An in-memory stand-in for the API, for work on the app without PostgreSQL.

It has one user, who owns every organisation. It applies the server's schemas and pure functions
and no other rule: checks that need the database, such as overlaps, are left to its switches.
"""
