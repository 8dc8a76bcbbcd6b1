-- Each line of script is "username> body", optionally followed by " +image-file". The messages are
-- spread evenly from started_at to ended_at, and the last unread_count of them are unread.
CREATE PROCEDURE seed.create_conversation(started_at timestamptz, ended_at timestamptz, unread_count integer, script text)
LANGUAGE plpgsql AS $$
DECLARE
    new_id uuid := seed.generate_id(started_at);
    lines text[] := string_to_array(trim(script, E'\n'), E'\n');
    user_ids uuid[] := ARRAY(SELECT DISTINCT seed.get_user_id(split_part(line, '> ', 1)) FROM unnest(lines) line ORDER BY 1);
BEGIN
    INSERT INTO conversations VALUES (new_id, user_ids[1], user_ids[2], cardinality(lines));
    INSERT INTO conversation_members (user_id, other_user_id, conversation_id, last_read_message_number)
    SELECT user_ids[side], user_ids[3 - side], new_id, cardinality(lines) - unread_count FROM generate_series(1, 2) side;

    INSERT INTO messages (id, conversation_id, message_number, sender_id, recipient_id, body, has_image, created_at)
    SELECT seed.generate_id(sent_at), new_id, number, sender, (array_remove(user_ids, sender))[1],
           trim(regexp_replace(substr(line, strpos(line, '>') + 1), ' \+\S+\.jpg$', '')), line ~ ' \+\S+\.jpg$', sent_at
    FROM unnest(lines) WITH ORDINALITY numbered (line, number),
         LATERAL (SELECT seed.get_user_id(split_part(line, '> ', 1)) AS sender,
                         started_at + (ended_at - started_at) * (number - 1) / (cardinality(lines) - 1) AS sent_at) details;

    PERFORM seed.attach_image(substring(lines[message_number] FROM '\+(\S+)$'), 'message', id)
    FROM messages WHERE conversation_id = new_id AND has_image;
END
$$;

CALL seed.create_conversation(now() - interval '26 hours', now() - interval '3 minutes', 2, $$
nadequeen> Did you get the seating plan for the anniversary LAN?
ecoTom> Row C, next to the fuse box. Somebody has a sense of humour
nadequeen> You are the only one who knows which switch it is :)
ecoTom> That was one time, in 2003
nadequeen> And we still talk about it
ecoTom> How many have signed up?
nadequeen> 118, and Halvar is bringing his whole library club
ecoTom> Do we have enough switches for that?
nadequeen> Six big ones. We are short of cables, as always
ecoTom> I have a box of twenty in the attic
nadequeen> Are they the grey ones without clips?
ecoTom> They are [i]vintage[/i]
nadequeen> Bring tape as well, then
ecoTom> Is the projector sorted?
nadequeen> Kestrel borrows one from work. We need a spare monitor for the caster desk
ecoTom> lowping is selling me his on Friday, you can have it for the weekend
nadequeen> Perfect. I went to see the hall today +scene-arena-stage.jpg
ecoTom> That is a real stage! We used to have a table
nadequeen> We used to have a [b]door[/b] on two chairs
ecoTom> Best table we ever had
nadequeen> Anyway, are you playing tonight?
ecoTom> Depends on bedtime going to plan
nadequeen> We start at nine, on Archway
nadequeen> Three slots left, are you in or not?
$$);

CALL seed.create_conversation(now() - interval '2 hours', now() - interval '29 minutes', 1, $$
ecoTom> That 1v3 yesterday deserved a beer, check your profile
Brokkr> I had my eyes closed for the last one
ecoTom> Nobody needs to know
Brokkr> Cheers for the beer 🍺 I owe you one
$$);

CALL seed.create_conversation(now() - interval '5 hours', now() - interval '107 minutes', 0, $$
ecoTom> Is the 144 Hz monitor still for sale?
lowping> It is. One dead pixel, top left, you only see it on the loading screen
ecoTom> 80 and a pizza?
lowping> Deal. I’ll bring the monitor on Friday.
$$);

CALL seed.create_conversation(now() - interval '8 hours', now() - interval '7 hours', 0, $$
ecoTom> Any chance of seats for the Winter Cup final?
Kestrel> Two tickets at the door under your nick
$$);

CALL seed.create_conversation(now() - interval '12 hours', now() - interval '11 hours', 0, $$
m0th> Scanning the old LAN photos this week +scene-lan-hall.jpg
ecoTom> Was I in your row at Sugar Mill?
$$);

CALL seed.create_conversation(now() - interval '50 hours', now() - interval '49 hours', 0, $$
rushB_ben> I have a new plan for the pistol round
ecoTom> Does it involve B?
rushB_ben> It involves B much earlier
ecoTom> For once, can we try going A?
$$);

CALL seed.create_conversation(now() - interval '8 days 1 hour', now() - interval '8 days', 0, $$
ecoTom> Show me the new desk when it is done
smokey> +scene-keyboard-mouse.jpg
$$);

CALL seed.create_conversation(now() - interval '35 days', now() - interval '34 days', 0, $$
Halvar> Which train are you taking to the autumn meetup?
ecoTom> The 7:40. No tower on my knees this time, only a monitor
Halvar> I will keep you a seat
$$);

CALL seed.create_conversation(now() - interval '4 hours', now() - interval '40 minutes', 1, $$
Brokkr> Can Old Guard move Sunday's match by an hour?
nadequeen> If Iron Rooks agree, yes
Brokkr> They do, their captain has the same birthday party to go to
$$);

CALL seed.create_conversation(now() - interval '27 hours', now() - interval '3 hours', 2, $$
Brokkr> Practice on Wednesday, usual server
m0th> I will be ten minutes late
m0th> Start with the retakes, I know those
$$);

CALL seed.create_conversation(now() - interval '3 days 2 hours', now() - interval '3 days', 0, $$
Brokkr> About that keyboard
Kestrel> It has been fourteen years, it lives here now
$$);

CALL seed.create_conversation(now() - interval '30 hours', now() - interval '28 hours', 0, $$
Vesper> I can take the door shift on Saturday morning
nadequeen> You are a hero. Wristbands are in the blue crate
$$);

SELECT update_conversation_counters(user_id, other_user_id) FROM conversation_members;
UPDATE conversation_members SET archived = true
WHERE user_id = seed.get_user_id('ecoTom') AND other_user_id = seed.get_user_id('Halvar');
INSERT INTO seed.search_texts SELECT 'messages', id, regexp_replace(body, '\[/?[bi]\]', '', 'g') FROM messages;
