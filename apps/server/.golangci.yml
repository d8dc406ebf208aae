version: '2'
run:
  allow-parallel-runners: true
linters:
  default: standard
  enable: [bodyclose, depguard, errorlint, forbidigo, unconvert]
  settings:
    forbidigo:
      forbid:
        - pattern: \.Save$
          msg: Save upserts past the organization filter. Use Create or Updates.
    depguard:
      rules:
        production-code:
          files: ['**/server/internal/**', '**/server/cmd/**', '!$test']
          deny:
            - { pkg: awning/dev, desc: production code imports nothing from dev/ }
            - { pkg: awning/test, desc: production code imports nothing from test/ }
        platform-packages:
          files:
            - '**/internal/{access,apperror,audience,blob,clock,config,contract,database,event,idempotency,job,mail,media,pagination,platform,realtime,spreadsheet,text}/*.go'
            - '!$test'
          deny:
            - { pkg: awning/internal/attachment, desc: &reason platform packages import no feature }
            - { pkg: awning/internal/auth, desc: *reason }
            - { pkg: awning/internal/broadcast, desc: *reason }
            - { pkg: awning/internal/chat, desc: *reason }
            - { pkg: awning/internal/form, desc: *reason }
            - { pkg: awning/internal/gallery, desc: *reason }
            - { pkg: awning/internal/org, desc: *reason }
            - { pkg: awning/internal/photorequest, desc: *reason }
            - { pkg: awning/internal/preference, desc: *reason }
            - { pkg: awning/internal/push, desc: *reason }
            - { pkg: awning/internal/report, desc: *reason }
            - { pkg: awning/internal/search, desc: *reason }
            - { pkg: awning/internal/task, desc: *reason }
formatters:
  enable: [gofmt]
