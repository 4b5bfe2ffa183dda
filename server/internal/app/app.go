// Package app is the composition root that cmd/server, dev and the tests share.
package app

import (
	"snaglens/server/internal/account"
	"snaglens/server/internal/activitymail"
	"snaglens/server/internal/auth"
	"snaglens/server/internal/certificate"
	"snaglens/server/internal/changefeed"
	"snaglens/server/internal/database"
	"snaglens/server/internal/health"
	"snaglens/server/internal/httpapi"
	"snaglens/server/internal/jobs"
	"snaglens/server/internal/media"
	"snaglens/server/internal/organisation"
	"snaglens/server/internal/projectexport"
	"snaglens/server/internal/purge"
	"snaglens/server/internal/recordsync"
	"snaglens/server/internal/report"
	"snaglens/server/internal/share"
	"snaglens/server/internal/share/page"
)

// wireServices constructs every subject's service and registers its background tasks.
func (a *App) wireServices(options Options) error {
	settings := options.Config
	changes := changefeed.NewHub(a.DB, a.redis, options.Logger)
	writer := database.NewWriter(a.DB, options.Now, changes)

	authService := auth.NewService(auth.Dependencies{
		DB:        a.DB,
		Writer:    writer,
		Mailer:    options.Mailer,
		Now:       options.Now,
		SecretKey: settings.SecretKey,
		PublicURL: settings.PublicURL,
		Limits:    options.SignInLimits,
	})
	a.Jobs.Schedule("auth:purge", jobs.EveryHour, authService.PurgeExpired)

	organisations := organisation.NewService(organisation.Dependencies{
		DB:       a.DB,
		Writer:   writer,
		Notifier: changes,
		Queue:    a.Jobs,
		Mailer:   options.Mailer,
		Now:      options.Now,
	})
	a.Jobs.Handle(organisation.TaskSendInvitation, organisations.SendInvitationMail)
	a.Jobs.Schedule(organisation.TaskRequeueInvitations, jobs.EveryFiveMinutes, organisations.RequeueInvitationMails)

	storage, err := media.OpenStorage(settings.MediaDir)
	if err != nil {
		return err
	}
	mediaService := media.NewService(a.DB, storage, a.Jobs, options.Now)
	a.Jobs.Handle(media.TaskBuildRenditions, mediaService.BuildRenditions)
	a.Jobs.Schedule(media.TaskPurgeIncompleteFiles, jobs.EveryHour, mediaService.PurgeIncompleteFiles)

	reports := report.NewService(report.Dependencies{DB: a.DB, Writer: writer, Media: mediaService, Queue: a.Jobs, Now: options.Now})
	a.Jobs.Handle(report.TaskBuild, reports.Build)
	a.Jobs.Schedule(report.TaskRecover, jobs.EveryMinute, reports.RecoverStalled)
	a.Jobs.Schedule(report.TaskPurge, jobs.EveryHour, reports.PurgeExpired)

	certificates := certificate.NewService(certificate.Dependencies{
		DB:     a.DB,
		Writer: writer,
		Media:  mediaService,
		Queue:  a.Jobs,
		Mailer: options.Mailer,
		Now:    options.Now,
	})
	a.Jobs.Handle(certificate.TaskIssue, certificates.Issue)
	a.Jobs.Schedule(certificate.TaskRequeue, jobs.EveryFiveMinutes, certificates.RequeuePending)

	syncService, err := recordsync.NewService(recordsync.Dependencies{
		DB:                 a.DB,
		Writer:             writer,
		Now:                options.Now,
		Logger:             options.Logger,
		PublicURL:          settings.PublicURL,
		RequestCertificate: certificates.Request,
	})
	if err != nil {
		return err
	}
	a.Jobs.Schedule(purge.TaskPurgeRecords, jobs.EveryHour, purge.NewService(a.DB, mediaService, options.Now).PurgeExpired)

	links := share.NewService(share.Dependencies{
		DB:                 a.DB,
		Writer:             writer,
		Media:              mediaService,
		Now:                options.Now,
		SecretKey:          settings.SecretKey,
		ReportBuilder:      reports,
		RequestCertificate: certificates.Request,
	})
	linkPages, err := page.NewRenderer()
	if err != nil {
		return err
	}

	activityMails := activitymail.NewService(a.DB, options.Mailer, options.Now)
	a.Jobs.Schedule(activitymail.TaskSendMails, jobs.EveryMinute, activityMails.SendDueMails)

	a.Writer = writer
	a.Services = httpapi.Services{
		Accounts:      account.NewService(a.DB, writer, options.Now),
		Auth:          authService,
		Changes:       changes,
		Exports:       projectexport.NewService(a.DB, mediaService, reports),
		Health:        health.NewService(a.DB, settings.MediaDir),
		LinkPages:     linkPages,
		Links:         links,
		Media:         mediaService,
		Organisations: organisations,
		Reports:       reports,
		Sync:          syncService,
	}
	return nil
}
