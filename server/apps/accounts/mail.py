"""The plain-text messages about accounts."""

from typing import NamedTuple

from apps.accounts.models import User


class Mail(NamedTuple):
    recipient: str
    subject: str
    body: str


def build_mail(recipient: str, subject: str, *paragraphs: str) -> Mail:
    # A subject can contain a company name, and a header must not contain a line break.
    return Mail(recipient, " ".join(subject.split()), "\n\n".join(paragraphs) + "\n")


def build_invite_mail(user: User, code: str) -> Mail:
    opening = f"{user.invited_by.full_name} invited you" if user.invited_by else "You are invited"
    return build_mail(
        user.email,
        f"Join {user.company.name} on Benchline",
        f"Hi {user.full_name},",
        f"{opening} to {user.company.name} on Benchline.",
        f"Company code: {user.company.code}\nInvite code: {code}",
        'Open the Benchline app, enter the company code and tap "Accept an invite".',
        "The invite code works once and expires in 7 days.",
    )


def build_password_reset_mail(user: User, code: str) -> Mail:
    return build_mail(
        user.email,
        "Reset your Benchline password",
        f"Hi {user.full_name},",
        f"Enter this code in the Benchline app to set a new password for {user.company.name}.",
        f"Reset code: {code}",
        "It works once and expires in 30 minutes. If you didn't ask for it, ignore this email.",
    )


def build_sign_up_mail(email: str, code: str) -> Mail:
    # The address is not verified yet, so the message repeats none of the submitted text.
    return build_mail(
        email,
        "Confirm your email for Benchline",
        "Enter this code in the Benchline app to finish setting up your company.",
        f"Confirmation code: {code}",
        "It expires in 30 minutes. If you didn't ask for it, ignore this email.",
    )


def build_welcome_mail(admin: User) -> Mail:
    return build_mail(
        admin.email,
        f"{admin.company.name} is ready on Benchline",
        f"Hi {admin.full_name},",
        f"Company code: {admin.company.code}",
        "Keep this email. You and your team enter this code to sign in on a new phone.",
    )
