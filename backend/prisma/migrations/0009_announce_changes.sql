-- Tells every server process whose data has changed. Bookings are announced by the server instead:
-- NOTIFY makes commits take turns, which their rate can't afford.
CREATE FUNCTION announce(topic text, user_id uuid) RETURNS void LANGUAGE sql AS $$
  SELECT pg_notify('changed', topic || ' ' || user_id)
$$;

-- Takes a topic, then the columns that name who is told.
CREATE FUNCTION announce_change() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  changed jsonb := coalesce(to_jsonb(NEW), to_jsonb(OLD));
BEGIN
  PERFORM announce(TG_ARGV[0], (changed ->> name)::uuid) FROM unnest(TG_ARGV[1:]) name;
  RETURN NULL;
END $$;

CREATE TRIGGER announce_change AFTER UPDATE ON "User"
  FOR EACH ROW EXECUTE FUNCTION announce_change('account', 'id');
CREATE TRIGGER announce_change AFTER INSERT OR UPDATE OR DELETE ON "Card"
  FOR EACH ROW EXECUTE FUNCTION announce_change('account', 'userId');
CREATE TRIGGER announce_change AFTER INSERT OR UPDATE ON "Item"
  FOR EACH ROW EXECUTE FUNCTION announce_change('items', 'ownerId');
CREATE TRIGGER announce_change AFTER INSERT OR UPDATE ON "Thread"
  FOR EACH ROW EXECUTE FUNCTION announce_change('threads', 'tenantId', 'hostId');
CREATE TRIGGER announce_change AFTER UPDATE OF "readAt" ON "Notification"
  FOR EACH ROW EXECUTE FUNCTION announce_change('notifications', 'userId');
CREATE TRIGGER announce_change AFTER UPDATE ON "Listing"
  FOR EACH ROW WHEN (OLD."takenAreaM2" = NEW."takenAreaM2")
  EXECUTE FUNCTION announce_change('listings', 'hostId');
