CALL seed.create_topic('Counter-Strike', 'Your best LAN memory', now() - interval '30 hours', now() - interval '2 minutes', $$
ecoTom> The anniversary LAN is close, so let's hear them. [b]One story each[/b], and pictures if the hard drive survived.
Brokkr> Winter 2002, the school basement. Twelve PCs, one hub, and a caretaker who thought we were doing homework.
lowping> I was fourteen and my mum drove me. She stayed, sat down at a spare PC and finished third.
tapfire> [quote="lowping"]finished third[/quote]Out of how many?
lowping> Sixteen. I finished eleventh :oops:
smokey> Somebody brought a smoke machine to the 2004 finals. The fire brigade was very polite about it.
nadequeen> "Somebody", he says.
smokey> The nickname had to come from somewhere :)
Halvar> Five hours on a train with a tower on my knees. The conductor sold me a dog ticket for it.
[OG]Mr.X> Sleeping under the table with a mousepad for a pillow. Best rest I ever had.
Kestrel> My first LAN was 2012. @Brokkr lent me a keyboard and then knifed me with the spare one.
Brokkr> I still want that keyboard back.
Vesper> Winning a pistol round 1v3 while my own team was away getting pizza.
rushB_ben> We rushed B thirty rounds in a row and won 16:14. I have never needed another tactic.
m0th> We knew you were coming every single time. That is what hurts.
frostbyte> The heating failed at Frostbite 2019 and we played in gloves. Nobody's aim got worse. +scene-snow-outpost.jpg
Šípek> I printed my config in case the floppy died. The floppy died. I typed in four pages.
ecoTom> Did it work?
Šípek> One typo. I played the whole cup with jump on the left mouse button.
defuse_dad> I only joined recently, but I took my son to the autumn LAN and he now says "gg" after dinner.
zipline> Meeting the people behind the nicks. The loudest one on voice chat turned out to be a librarian.
Halvar> I have to be quiet all day. It has to come out somewhere.
tapfire> The overtime that ended at sunrise. We lost, and I would still play it again.
Лисица> My first one was last summer. I knew nobody on Friday and had a team by Sunday.
[OG]Mr.X> Does anyone remember the trophy that was really a painted vase?
Brokkr> It is on my shelf, and it is a trophy. +scene-trophy.jpg
lowping> The year the network went down and sixty people played cards instead.
smokey> Still the only tournament I have won.
Vesper> I keep hearing about Sugar Mill. What was so special about it?
nadequeen> Sugar Mill, 2003. We carried those CRTs up four floors and nobody complained.
m0th> [quote="nadequeen"]We carried those CRTs up four floors[/quote]Worth every stair. Found this shot from 4 a.m., right before the fuse blew. +scene-lan-hall.jpg
rushB_ben> That fuse was my kettle. I can finally admit it.
Brokkr> Twenty-three years. I was on match point, Ben.
rushB_ben> It was a very good cup of tea.
ecoTom> We blamed the guy with two monitors. He never came back :(
nadequeen> @rusher, if you ever read this: we are sorry, and your old password still works.
Kestrel> How did the match end?
Brokkr> [spoiler]We replayed the map and lost 13:16.[/spoiler]
Halvar> I have the demo of the first attempt. It stops in the middle of a defuse.
tapfire> Please upload that to Memories.
Halvar> As soon as I find a computer that reads CDs.
smokey> House rules for the anniversary LAN, based on this thread:
[list=1][*]No kettles[*]No smoke machines[*]lowping's mum plays with one hand[/list]
lowping> She says one is enough.
zipline> This is the best thread on the site.
m0th> See you all there. I'm bringing the same extension cord :D
$$);

CALL seed.create_topic('Counter-Strike', 'Forum rules: read before you post', '2002-02-11 20:00Z', '2002-02-11 20:00Z', $$
m0th> Welcome. The rules are short:
[list][*]Argue with the post, not the person.[*]No cheats, and no accusations without a demo.[*]Sales belong in the Marketplace.[/list]
If something breaks these, report it and a moderator will take a look.
$$);

CALL seed.create_topic('Counter-Strike', '25th anniversary LAN: tickets and seats', now() - interval '9 days', now() - interval '9 hours', $$
nadequeen> We are going back to [b]Sugar Mill[/b]. 120 seats, two days, and this time there is a lift. +scene-lan-hall.jpg
Brokkr> Five seats for Old Guard, as far from the kitchen as possible.
Kestrel> Is there a 1.6 bracket as well?
nadequeen> There is. CRTs are optional but respected.
defuse_dad> Can under-16s come with a parent?
nadequeen> Yes, and their seat is half price.
$$);

CALL seed.create_topic('Counter-Strike', 'Winter Cup match thread', now() - interval '5 hours', now() - interval '3 minutes', $$
tapfire> Semi-finals today at Harbour Arena. Get your picks in before the first pistol round. +scene-arena-stage.jpg
lowping> Northpack 2:0. Ember Five have not won Archway since October.
smokey> That Dockyard overtime took a year off my life.
ecoTom> Saving three rifles at 11:12 was the bravest eco decision I have ever seen.
Šípek> So much for 2:0 :)
tapfire> Summit decides it. The hall is on its feet.
$$);

CALL seed.create_topic('Counter-Strike', 'Six Dockyard smokes you can throw from spawn', now() - interval '3 hours', now() - interval '12 minutes', $$
nadequeen> All six land before the first contact. Stand by the red container and aim at the crane's hook. To practise:
[code]sv_cheats 1
sv_infinite_ammo 1
mp_roundtime_defuse 60[/code] +scene-industrial-yard.jpg +scene-desert-archway.jpg
smokey> I feel professionally threatened.
Vesper> The fourth one leaves a gap on the left. One step back fixes it.
$$);

CALL seed.create_topic('Counter-Strike', 'CS 1.6 night is back this Friday', now() - interval '2 days', now() - interval '38 minutes', $$
m0th> Same server, same maps, 21:00. No shields and no auto snipers.
[OG]Mr.X> I have been waiting since 2009 to shoot through a wall again.
zipline> I am younger than this game. Be gentle.
Brokkr> No.
$$);

CALL seed.create_topic('Counter-Strike', 'Need a fifth for Clan League', now() - interval '1 day', now() - interval '5 hours', $$
rushB_ben> Our lurker has twins on the way. Tuesdays at 20:00, and you need to know where B is.
Лисица> I can do Tuesdays. Is A ever an option?
rushB_ben> We can discuss it after the trial period.
$$);

CALL seed.create_topic('Counter-Strike', 'Found my 2003 config on a floppy', now() - interval '3 days', now() - interval '8 hours', $$
Brokkr> It still reads. Apparently I played like this:
[code]sensitivity 9.5
rate 3500
bind mouse3 "say sorry, lag"[/code]
Halvar> That bind explains a lot about our old matches.
$$);

CALL seed.create_topic('Counter-Strike', 'Steam is required for 1.6?!', now() - interval '23 years', now() - interval '23 years' + interval '2 days', $$
rusher> It has been "updating" for six hours on my modem. I am staying on 1.5 and so should you.
Brokkr> Give it a year and nobody will remember this Steam thing.
m0th> Our server moves on Monday. Start downloading now.
$$);

CALL seed.create_topic('Counter-Strike', 'Old Guard are national champions', '2004-11-14 18:30Z', '2004-11-16 09:00Z', $$
m0th> 16:14 against Iron Rooks, with a 1v4 in the last round. Congratulations! +scene-trophy.jpg
Brokkr> My hands are still shaking. Thank you, everyone.
rusher> gg. Next year it's ours.
$$);

CALL seed.create_topic('Hardware and setups', 'Is 360 Hz worth it after 35?', now() - interval '6 hours', now() - interval '1 hour', $$
lowping> Honest answers only. Will I see the difference, or just die more smoothly?
Kestrel> From 144 you will notice. From 240, buy a better chair instead.
defuse_dad> Reading glasses did more for my aim than any monitor.
$$);

CALL seed.create_topic('Hardware and setups', 'Show us your setup', now() - interval '8 days', now() - interval '3 hours', $$
smokey> New year, new desk. Cables stay out of the picture by tradition. +scene-keyboard-mouse.jpg
ecoTom> Finally retired the ball mouse. Still on [b]400 DPI[/b], still blaming the mousepad.
frostbyte> Which switches are those?
smokey> The loud ones. My neighbours know when I am losing.
$$);

CALL seed.create_topic('Hardware and setups', 'Are flat screens good enough yet?', '2008-03-02 17:00Z', '2011-10-20 21:00Z', $$
ecoTom> My CRT has started to hum. Is there any LCD that does not smear?
Brokkr> Not yet. Hit it on the left side.
tapfire> The 120 Hz ones are fine.
ecoTom> Bought one at last. The desk has stopped bending.
$$);

CALL seed.create_topic('Other games', 'Co-op games for tired parents', now() - interval '4 days', now() - interval '7 hours', $$
defuse_dad> It has to pause, and a session has to fit between bedtime and my own bedtime.
Vesper> Anything with farming. Nobody shouts at you about turnips.
Halvar> You have not farmed with me.
$$);

CALL seed.create_topic('The lounge', 'Back after fifteen years. What did I miss?', now() - interval '5 days', now() - interval '4 hours', $$
Šípek> Typed my old password as a joke and it worked. Is everyone still here?
nadequeen> Most of us, with worse backs. Welcome home :beer:
Brokkr> You still owe me a rematch from 2011.
$$);

CALL seed.create_topic('The lounge', 'Fifteen years of Homespawn', '2017-02-11 12:00Z', '2017-02-13 20:00Z', $$
m0th> This site started on a PC under my bed. Thank you for keeping it noisy.
ecoTom> I met my best man here. He was camping.
Brokkr> Holding an angle.
$$);

CALL seed.create_topic('Keys and giveaways', 'Three spare bundle keys, first come first served', now() - interval '20 hours', now() - interval '6 hours', $$
frostbyte> A racing game, a city builder and something about a goose. Reply here and I will message you the key.
zipline> The city builder, please!
frostbyte> Sent. Two left.
$$);

CALL seed.create_topic('Old Guard', 'Plan for Tuesday against Dune Vipers', now() - interval '26 hours', now() - interval '10 hours', $$
Brokkr> They always force after a lost pistol. Hold long angles in round two and do not chase.
[OG]Mr.X> And if we lose the pistol?
ecoTom> Then we save. You know my position on this.
$$);
