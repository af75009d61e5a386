from django.core.management import call_command


def test_migrations_match_the_models(capsys):
    call_command("makemigrations", "--dry-run")

    assert capsys.readouterr().out == "No changes detected\n"
