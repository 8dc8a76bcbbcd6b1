WITH download AS MATERIALIZED (
    SELECT seed.generate_id() AS id, * FROM (VALUES
        ('CS 1.6 match config', '4.2', 'match.cfg', interval '6 days', 'The settings of our clan matches and 1.6 nights. Put it in [b]cstrike[/b] and run [b]exec match.cfg[/b].'),
        ('CS2 practice config', '1.3', 'practice.cfg', '25 days', 'An hour-long round with endless grenades, for learning smokes on your own server.'),
        ('National Cup rules config', '2004', 'match.cfg', '400 days', 'What the 2004 final was played on, for anyone who wants a rematch.')
    ) download (title, version, file_name, age, body)
)
INSERT INTO downloads (id, title, version, body, file_id, released_at)
SELECT id, title, version, body, seed.attach_file(file_name, file_name, 'download', id), now() - age FROM download;

-- The dev server replaces each port with that of a fake, which it selects by title.
INSERT INTO game_servers (id, title, description, address, created_at, status, game, map_name, player_count, max_player_count, checked_at)
SELECT seed.generate_id(), title, description, '127.0.0.1:' || port, now() - (27100 - port) * interval '1 day',
       status, game, map_name, player_count, max_player_count, now()
FROM (VALUES
    ('Public 1.6', 'The classic map cycle, up since 2002.', 27015, 'online', 'Counter-Strike', 'de_archway', 14, 20),
    ('Match server', 'For 5v5 lobbies and clan matches. The host has the password.', 27016, 'online', 'Counter-Strike 2', 'de_dockyard', 10, 10),
    ('Retakes', 'Short rounds for a lunch break.', 27017, 'online', 'Counter-Strike 2', 'de_summit', 3, 9),
    ('Gun game', 'Runs on 1.6 nights only.', 27018, 'offline', '', '', 0, 0)
) game_server (title, description, port, status, game, map_name, player_count, max_player_count);

INSERT INTO book_entries (id, position, title, body)
SELECT seed.generate_id(), position, title, body FROM (VALUES
(1, 'A server in a cupboard', 'It started with a Pentium III that nobody wanted. Martin, whom everyone knew as pilot, rescued it from his father’s office in the winter of 2002 and put it in the hall cupboard, between the vacuum cleaner and the skis.

The flat had the only cable line in the street. On a good evening it carried twelve players. On a bad evening his sister sent an email, and all twelve ran into a wall at the same moment.

There was no plan for a community. There was a text file on the server that said [i]be nice, no spawn camping, the router restarts at four[/i], and underneath it an address for complaints. The complaints turned into conversations. By February there were too many for one inbox, and m0th installed a forum over a weekend, in exchange for a sandwich.

[quote=m0th]I thought it would last until the summer. I didn’t even change the default logo.[/quote]

Forty people registered in the first month. Most were at school, on dial-up, playing after ten when the calls were cheap. They knew each other’s ping better than each other’s names.

The cupboard got warm. In July the skis had to move out, and in August the door came off for good. Martin’s mother asked only once what the machine was for. He said that his friends lived in it, and she never asked again.

That autumn somebody suggested that we could meet. It took eleven pages to agree on a Saturday.'),
(2, 'Nicknames get faces', 'The net café had twelve computers, and thirty of us came. We stood on the pavement in a half circle, nobody speaking, until a very tall boy said “I’m Brokkr” and a very small one said “You owe me an AWP.”

We played in shifts until closing time. Those who waited stood behind the chairs and gave advice. Two clans were founded on the bus home, and one of them still exists.'),
(3, 'The Sugar Mill', 'The mill had been empty for six years, and the owner wanted only a promise that we would sweep up. We brought two hundred monitors to a building with one fuse box.

The power failed four times. Each time the hall went black, there was a second of silence, and then two hundred people cheered. Nobody who was there remembers who came third, and everybody remembers that sound.'),
(4, 'Sixteen fourteen', 'Old Guard were 9:14 down in the national final when Brokkr called a timeout and said nothing at all for the whole minute. He maintains that it was a tactic.

They won the next seven rounds. The last was a one against four on Archway, and the demo has been watched so often that people can recite the footsteps.'),
(5, 'The quiet years', 'Then came university, jobs and other countries. There were weeks in 2011 when the only new post was the birthday reminder.

But the server bill was always paid, and the old threads stayed where they were. One by one people came back to look something up, and stayed to say hello. Some of them now bring their children.')
) chapter (position, title, body);
