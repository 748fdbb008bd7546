"""The text of every message, in each language. No template takes patient data."""

from dataclasses import dataclass
from typing import Literal

from tournelle.languages import Language

TemplateName = Literal[
    "verify_email",
    "account_exists",
    "reset_password",
    "password_changed",
    "invitation",
    "join_request",
    "request_approved",
    "review_members",
]


@dataclass(frozen=True)
class Template:
    subject: str
    body: str


TEMPLATES: dict[TemplateName, dict[Language, Template]] = {
    "verify_email": {
        "en": Template(
            "Your Tournelle verification code",
            "Enter this code in Tournelle to finish creating your account:\n\n{code}\n\n"
            "It is valid for {minute_count} minutes. If you did not ask for it, ignore this "
            "message: no account will be created.",
        ),
        "fr": Template(
            "Votre code de vérification Tournelle",
            "Saisissez ce code dans Tournelle pour terminer la création de votre compte :\n\n"
            "{code}\n\nIl est valable {minute_count} minutes. Si vous ne l’avez pas demandé, "
            "ignorez ce message : aucun compte ne sera créé.",
        ),
    },
    "account_exists": {
        "en": Template(
            "You already have a Tournelle account",
            "Someone tried to create a Tournelle account with this address, which already has "
            "one.\n\nIf it was you, go back to Sign in, and tap “Forgot password?” if you need "
            "to. Otherwise, ignore this message: your account has not changed.",
        ),
        "fr": Template(
            "Vous avez déjà un compte Tournelle",
            "Quelqu’un a voulu créer un compte Tournelle avec cette adresse, qui en a déjà un."
            "\n\nSi c’est vous, revenez à la connexion et touchez au besoin « Mot de passe "
            "oublié ? ». Sinon, ignorez ce message : votre compte n’a pas changé.",
        ),
    },
    "reset_password": {
        "en": Template(
            "Your Tournelle password reset code",
            "Enter this code in Tournelle to choose a new password:\n\n{code}\n\n"
            "It is valid for {minute_count} minutes. If you did not ask for it, ignore this "
            "message: your password has not changed.",
        ),
        "fr": Template(
            "Votre code pour changer de mot de passe Tournelle",
            "Saisissez ce code dans Tournelle pour choisir un nouveau mot de passe :\n\n{code}"
            "\n\nIl est valable {minute_count} minutes. Si vous ne l’avez pas demandé, ignorez "
            "ce message : votre mot de passe n’a pas changé.",
        ),
    },
    "password_changed": {
        "en": Template(
            "Your Tournelle password has changed",
            "The password of your Tournelle account has changed, and your other devices have "
            "been signed out.\n\nIf it was not you, tap “Forgot password?” in Tournelle now, and "
            "tell your coordinator.",
        ),
        "fr": Template(
            "Votre mot de passe Tournelle a changé",
            "Le mot de passe de votre compte Tournelle a changé et vos autres appareils ont été "
            "déconnectés.\n\nSi ce n’est pas vous, touchez dès maintenant « Mot de passe "
            "oublié ? » dans Tournelle et prévenez la personne qui coordonne votre cabinet.",
        ),
    },
    "invitation": {
        "en": Template(
            "You are invited to a practice on Tournelle",
            "{inviter_name} invites you to join {practice_name} on Tournelle.\n\n"
            "1. Install Tournelle on your phone.\n"
            "2. Sign in or create an account with this address: {email}\n"
            "3. Enter this join code:\n\n{join_code}",
        ),
        "fr": Template(
            "Invitation à rejoindre un cabinet sur Tournelle",
            "{inviter_name} vous invite à rejoindre {practice_name} sur Tournelle.\n\n"
            "1. Installez Tournelle sur votre téléphone.\n"
            "2. Connectez-vous ou créez un compte avec cette adresse : {email}\n"
            "3. Saisissez le code du cabinet :\n\n{join_code}",
        ),
    },
    "join_request": {
        "en": Template(
            "Someone asks to join your practice",
            "{requester_name} ({requester_email}) entered the join code of {practice_name}, and "
            "sees no patient until you approve.\n\nApprove or decline in Settings > Members. If "
            "you do not know this person, decline and change the join code.",
        ),
        "fr": Template(
            "Une personne demande à rejoindre votre cabinet",
            "{requester_name} ({requester_email}) a saisi le code de {practice_name} et ne voit "
            "aucun patient sans votre accord.\n\nAcceptez ou refusez dans Réglages > Membres. Si "
            "vous ne connaissez pas cette personne, refusez et changez le code du cabinet.",
        ),
    },
    "request_approved": {
        "en": Template(
            "Your request has been approved",
            "You are now a member of {practice_name}. Open Tournelle to see your round.",
        ),
        "fr": Template(
            "Votre demande a été acceptée",
            "Vous faites maintenant partie de {practice_name}. Ouvrez Tournelle pour voir votre "
            "tournée.",
        ),
    },
    "review_members": {
        "en": Template(
            "Please review the members of your practice",
            "The Tournelle server has been restored from a backup, and everyone has to sign in "
            "again. Recent changes to the members, passwords and join code of {practice_name} "
            "may have been undone.\n\nIn Settings > Members, check who has access, deactivate "
            "anyone who should not, and change the join code. Anyone who recently changed a "
            "password should change it again.",
        ),
        "fr": Template(
            "Merci de vérifier les membres de votre cabinet",
            "Le serveur Tournelle a été restauré à partir d’une sauvegarde et tout le monde doit "
            "se reconnecter. Les changements récents de membres, de mots de passe et de code de "
            "{practice_name} ont pu être annulés.\n\nDans Réglages > Membres, vérifiez qui a "
            "accès, désactivez les personnes qui ne devraient plus l’avoir et changez le code du "
            "cabinet. Tout mot de passe modifié récemment est à modifier de nouveau.",
        ),
    },
}
