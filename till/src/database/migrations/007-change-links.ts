export const changeLinks = [
  `create table changeLinks (
    subject text not null, changeId text not null, primary key (subject, changeId)
  ) without rowid`,
  `create index changeLinksByChange on changeLinks (changeId)`,
];
