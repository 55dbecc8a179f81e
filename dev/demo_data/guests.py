"""Invented guests."""

from itertools import product
from typing import NamedTuple

from anyascii import anyascii


class Guest(NamedTuple):
    name: str
    phone: str
    email: str | None


# Given names and family names, by a phone prefix that any four digits make a valid mobile number.
NAMES_BY_PHONE_PREFIX = {
    "+35191234": (
        "Beatriz Tiago Leonor João Matilde Duarte Carolina Gonçalo Mariana Vasco",
        "Ferreira Pereira Oliveira Rodrigues Martins Sousa Gonçalves Lopes Marques Teixeira",
    ),
    "+44740012": (
        "Oliver Freya Harry Imogen George Poppy Callum Eleanor Rhys Harriet",
        "Whitfield Davies Clarke Hughes Patel Thornton Ellis Ashworth Campbell Reid",
    ),
    "+491512345": (
        "Lukas Hannah Felix Lena Moritz Katrin Jürgen Annika Tobias Greta",
        "Müller Schneider Fischer Becker Hoffmann Schäfer Koch Richter Neumann Krüger",
    ),
    "+3361234": (
        "Camille Hugo Chloé Théo Manon Étienne Élise Antoine Margaux Rémi",
        "Dubois Lefèvre Laurent Girard Fontaine Rousseau Mercier Blanchard Garnier Chevalier",
    ),
    "+3461234": (
        "Lucía Javier Carmen Álvaro Elena Sergio Nuria Andrés Paula Iñigo",
        "García Fernández Navarro Romero Ortega Muñoz Delgado Castillo Vidal Ibáñez",
    ),
    "+1201555": (
        "Madison Ethan Harper Marcus Avery Tyler Naomi Wesley Brooke Andre",
        "Johnson Carter Nguyen Brooks Sullivan Ramirez Foster Kim Bennett Hayes",
    ),
    "+3161234": (
        "Sanne Daan Fleur Bram Lotte Joost Femke Thijs Maaike Ruben",
        "Jansen Bakker Visser Smit Meijer Mulder Dekker Brouwer Hendriks Kuipers",
    ),
    "+39312345": (
        "Chiara Matteo Francesca Lorenzo Alessia Davide Elisa Niccolò Silvia Paolo",
        "Rossi Ferrari Esposito Romano Colombo Ricci Marino Greco Conti D'Angelo",
    ),
    "+35385012": (
        "Aoife Cian Niamh Seán Saoirse Eoin Róisín Declan Orla Fionn",
        "Murphy O'Brien Walsh Byrne Doyle McCarthy Gallagher Kennedy Lynch Quinn",
    ),
    "+4670123": (
        "Astrid Erik Linnéa Oskar Maja Björn Elsa Henrik Saga Nils",
        "Lindqvist Andersson Berg Nyström Holm Sjöberg Ekström Lund Wallin Åberg",
    ),
    "+551196123": (
        "Larissa Rafael Fernanda Caio Bruna Thiago Juliana Otávio Renata Felipe",
        "Barbosa Ribeiro Carvalho Araújo Nascimento Cardoso Rocha Moraes Freitas Campos",
    ),
    "+4851234": (
        "Zofia Jakub Agnieszka Michał Kasia Piotr Marta Łukasz Ola Tomasz",
        "Nowak Wójcik Kowalczyk Mazur Krawczyk Kaczmarek Zając Król Wieczorek Dudek",
    ),
    "+91812345": (
        "Ananya Rohan Meera Arjun Kavya Vikram Isha Nikhil Divya Sameer",
        "Sharma Iyer Mehta Kapoor Reddy Menon Desai Banerjee Joshi Rao",
    ),
    "+81901234": (
        "Yui Haruto Sakura Ren Aiko Takumi Mei Daichi Hana Sora",
        "Tanaka Suzuki Watanabe Ito Yamamoto Nakamura Kobayashi Kato Yoshida Mori",
    ),
}


def build_email(guest_name: str) -> str:
    local_part = anyascii(guest_name).lower().replace("'", "").replace(" ", ".")
    return f"{local_part}@example.com"


def list_guests() -> list[Guest]:
    """List every combination of names. One guest in five has no email address."""
    guests = []
    for prefix, (given_names, family_names) in NAMES_BY_PHONE_PREFIX.items():
        for index, parts in enumerate(product(given_names.split(), family_names.split())):
            name = " ".join(parts)
            email = build_email(name) if index % 5 else None
            guests.append(Guest(name, f"{prefix}{1000 + index * 89}", email))
    return guests
