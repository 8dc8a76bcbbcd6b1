CREATE TABLE faqs (
    id uuid PRIMARY KEY,
    title text NOT NULL,
    body text NOT NULL,
    position integer NOT NULL
);
CREATE INDEX ON faqs (position, id);

CREATE TABLE contact_messages (
    id uuid PRIMARY KEY,
    sender_id uuid REFERENCES users, -- NULL for a guest.
    email text NOT NULL,
    subject text NOT NULL,
    message text NOT NULL,
    status text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'resolved')),
    created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON contact_messages (status, created_at, id);
CREATE INDEX ON contact_messages (sender_id);
