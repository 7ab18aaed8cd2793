-- The SHA-256 of each applied migration's text.
create table migration_checksums (
  name text primary key,
  checksum text not null
);

-- The migrations of format 1, which stores no checksums.
insert into migration_checksums (name, checksum) values
  ('010-identity', 'a1b7d527f7d09a6a1cbdbf6dd5f3e313f65508d1b4bd17c98f16df910db20742'),
  ('020-audit-log', '76adeb1a3dbceab746a714e069031881dc77289faeff9dd2f1aa552b57ff20cb'),
  ('030-files', '93ae2c6ac2a86ed9f968ee6e0d55601aa62e3a34ae7e0e8e623012ef2f47807e'),
  ('040-notifications', 'cc0df2692cabfc3a8d8d24e440378d938436643fdad3f389e3c0a9a1ea67605f'),
  ('050-billing', '90b24aa0a8fdb30952250141b993b8ba1479631d661f0a9a626eb0be90f56458'),
  ('060-suppliers', '5e28f68193390d9276fb6596e5440030607829b1aba83cd69f7fbe5baa152dd1'),
  ('070-user-blocks', 'ccada0d6a3b180ab1455e8d089bd88612b91b8418f9a8df316b9f077b48cbb4c'),
  ('100-forum', 'fecc35e52c0c55adf09930b19349743a1436c7fd1dafb26bee87ff6f0c543fa0'),
  ('110-faults', 'b148d5905a256200cda9887f1df87eda18b2bafe42515f840d5725e885085c2f'),
  ('120-documents', '86a0e83e3f7dd539eed00825eb3ccf31dcc62e0e4077dc638974b44bd00fff6c'),
  ('130-contacts', 'bb1ee0417c138bd8c63d6453069169fe56804729328d2489977dddfc4454f1b0'),
  ('140-fees', '4d48dfa1066ee48ed078ff956700382532243644a85bee9b92afc512cd893521'),
  ('150-gym', '662a8d1dc942551c39ac1d2be5edf88c7caf2b2516d33f555ef8ccbf7e767f1e'),
  ('160-accounting', '74546a77cc64c60c56958248908f98578bee34ce0814863ca1d96d63e238b083'),
  ('170-bookings', '7932196d9e6074d2d4cfae880fc40b77eda1b8c316718733873ec21ba4cb3164'),
  ('180-locks', 'b1b4f4e1e2cb78f0eab1520d934bd0c600d3c227e7bd34db07c19129b7bcc13a'),
  ('190-consumption', 'dd76415e67b8f4e03276410718e39711075a9f08851e59109c52bf8a6ef34589'),
  ('200-marketplace', '25082959d3d598d1578ba253bb691f83e5804d5006fb8fed07e823b3e5b4faf9'),
  ('210-service-orders', 'cad5a1828db286c992562ca1c1b7f8d444d6e6cc063012c77a46e8e0964cfb45'),
  ('220-groceries', 'e85293ad319b8a32ee9fceced84a7819ccbe22981d91e0d558d3b79cae0113e2'),
  ('230-moderation', 'd12cd4e4d901c663f907003a5b604e51063688a140797050131979d062a3851f'),
  ('240-personal-data', 'eb9451f9249d42ca8e42901c63dbba0031351b49129a7aa78aa873bd0734fb08');
