CREATE TABLE "revoked_sessions" (
	"token_hash" text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
-- A trigger, because removing a device deletes its sessions by cascade.
CREATE FUNCTION record_revoked_session() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO revoked_sessions (token_hash) VALUES (OLD.token_hash);
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER record_revoked_session AFTER DELETE ON sessions
FOR EACH ROW EXECUTE FUNCTION record_revoked_session();
