from apps.core.constraints import SqlConstraint

# SKIP LOCKED leaves the rows of concurrent writers to a later write, so no writer waits.
CREATE_TRIGGER_SQL = """
    CREATE OR REPLACE FUNCTION advance_data_version() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
        DELETE FROM core_dataversion
            WHERE id = ANY(ARRAY(SELECT id FROM core_dataversion FOR UPDATE SKIP LOCKED));
        INSERT INTO core_dataversion (id, company_id, created_at)
            VALUES (gen_random_uuid(), current_setting('app.company_id')::uuid, now());
        RETURN NULL;
    END $$;
    CREATE TRIGGER %(name)s AFTER INSERT OR UPDATE OR DELETE ON %(table)s
        FOR EACH STATEMENT WHEN (current_setting('app.company_id', true) <> '')
        EXECUTE FUNCTION advance_data_version()
"""


class DataVersionTrigger(SqlConstraint):
    """Replaces the company's DataVersion rows in every transaction that writes to the table."""

    create_template = CREATE_TRIGGER_SQL
    drop_template = "DROP TRIGGER %(name)s ON %(table)s"
