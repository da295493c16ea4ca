"""Create the initial schema"""

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("identifier", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
    )
    op.create_index(
        op.f("ix_auth_sessions_expires_at"), "auth_sessions", ["expires_at"], unique=False
    )
    op.create_index(
        op.f("ix_auth_sessions_identifier"), "auth_sessions", ["identifier"], unique=False
    )
    op.create_table(
        "identifier_bans",
        sa.Column("identifier_hash", sa.Text(), nullable=False),
        sa.Column(
            "reason",
            sa.Enum("underage", "suspended", name="banreason", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("identifier_hash", name=op.f("pk_identifier_bans")),
    )
    op.create_table(
        "rate_limit_hits",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("key_hash", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_rate_limit_hits")),
    )
    op.create_index(
        op.f("ix_rate_limit_hits_expires_at"), "rate_limit_hits", ["expires_at"], unique=False
    )
    op.create_index(
        op.f("ix_rate_limit_hits_key_hash_expires_at"),
        "rate_limit_hits",
        ["key_hash", "expires_at"],
        unique=False,
    )
    op.create_table(
        "sign_in_challenges",
        sa.Column("identifier_hash", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("failure_count", sa.Integer(), nullable=False),
        sa.Column("locked_until", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("identifier_hash", name=op.f("pk_sign_in_challenges")),
    )
    op.create_index(
        op.f("ix_sign_in_challenges_expires_at"), "sign_in_challenges", ["expires_at"], unique=False
    )
    op.create_table(
        "staff_members",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("is_active", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_staff_members")),
        sa.UniqueConstraint("email", name=op.f("uq_staff_members_email")),
    )
    op.create_table(
        "sweep_checkpoints",
        sa.Column("terms_hash", sa.Text(), nullable=False),
        sa.Column("swept_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("terms_hash", name=op.f("pk_sweep_checkpoints")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("identifier", sa.Text(), nullable=False),
        sa.Column("alias", sa.Text(), nullable=False),
        sa.Column("alias_key", sa.Text(), nullable=False),
        sa.Column("birth_date", sa.Date(), nullable=False),
        sa.Column("bio", sa.Text(), nullable=False),
        sa.Column("interests", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("public_interests", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column(
            "call_mode",
            sa.Enum(
                "anytime", "scheduled", "machine", name="callmode", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "active",
                "suspended",
                "deletionPending",
                name="userstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("warning_reason", sa.Text(), nullable=True),
        sa.Column("suspension_reason", sa.Text(), nullable=True),
        sa.Column("purge_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("terms_accepted_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("alias_key", name=op.f("uq_users_alias_key")),
        sa.UniqueConstraint("identifier", name=op.f("uq_users_identifier")),
    )
    op.create_index(op.f("ix_users_purge_at"), "users", ["purge_at"], unique=False)
    op.create_index(op.f("ix_users_updated_at"), "users", ["updated_at"], unique=False)
    op.create_table(
        "blocks",
        sa.Column("blocker_id", sa.Uuid(), nullable=False),
        sa.Column("blocked_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("blocker_id <> blocked_id", name=op.f("ck_blocks_distinct_users")),
        sa.ForeignKeyConstraint(
            ["blocked_id"], ["users.id"], name=op.f("fk_blocks_blocked_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["blocker_id"], ["users.id"], name=op.f("fk_blocks_blocker_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("blocker_id", "blocked_id", name=op.f("pk_blocks")),
    )
    op.create_index(op.f("ix_blocks_blocked_id"), "blocks", ["blocked_id"], unique=False)
    op.create_table(
        "cell_subscriptions",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("cell_hash", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_cell_subscriptions_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_cell_subscriptions")),
    )
    op.create_index(
        op.f("ix_cell_subscriptions_cell_hash"), "cell_subscriptions", ["cell_hash"], unique=False
    )
    op.create_table(
        "connections",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_a_id", sa.Uuid(), nullable=False),
        sa.Column("user_b_id", sa.Uuid(), nullable=False),
        sa.Column(
            "source",
            sa.Enum(
                "wave",
                "listing",
                "gathering",
                name="connectionsource",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("user_a_id < user_b_id", name=op.f("ck_connections_ordered_pair")),
        sa.ForeignKeyConstraint(
            ["user_a_id"], ["users.id"], name=op.f("fk_connections_user_a_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_b_id"], ["users.id"], name=op.f("fk_connections_user_b_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_connections")),
        sa.UniqueConstraint(
            "user_a_id", "user_b_id", name=op.f("uq_connections_user_a_id_user_b_id")
        ),
    )
    op.create_index(op.f("ix_connections_user_b_id"), "connections", ["user_b_id"], unique=False)
    op.create_table(
        "gatherings",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("host_id", sa.Uuid(), nullable=True),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "dinner",
                "coffee",
                "walk",
                "games",
                "books",
                "music",
                "craft",
                "sport",
                "talk",
                "other",
                name="gatheringtype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("start_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("end_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("locality_id", sa.Integer(), nullable=False),
        sa.Column("neighbourhood", sa.Text(), nullable=False),
        sa.Column("address", sa.Text(), nullable=False),
        sa.Column("arrival_instructions", sa.Text(), server_default="", nullable=False),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lng", sa.Double(), nullable=True),
        sa.Column("search_lat", sa.Double(), nullable=False),
        sa.Column("search_lng", sa.Double(), nullable=False),
        sa.Column("feed_cell", sa.Integer(), nullable=False),
        sa.Column("capacity", sa.Integer(), nullable=False),
        sa.Column("taken_seat_count", sa.Integer(), nullable=False),
        sa.Column("rules", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("rules_version", sa.Integer(), nullable=False),
        sa.Column("phones_away_suggested", sa.Boolean(), nullable=False),
        sa.Column(
            "visibility",
            sa.Enum("public", "invite", name="gatheringvisibility", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("invite_code", sa.Text(), nullable=False),
        sa.Column("revision", sa.Integer(), server_default="0", nullable=False),
        sa.Column("cancelled_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("start_at < end_at", name=op.f("ck_gatherings_start_before_end")),
        sa.CheckConstraint(
            "taken_seat_count BETWEEN 0 AND capacity",
            name=op.f("ck_gatherings_seats_within_capacity"),
        ),
        sa.ForeignKeyConstraint(
            ["host_id"], ["users.id"], name=op.f("fk_gatherings_host_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_gatherings")),
        sa.UniqueConstraint("invite_code", name=op.f("uq_gatherings_invite_code")),
    )
    op.create_index(
        op.f("ix_gatherings_feed_cell_start_at_id"),
        "gatherings",
        ["feed_cell", "start_at", "id"],
        unique=False,
        postgresql_include=["search_lat", "search_lng", "host_id"],
        postgresql_where=sa.text("visibility = 'public' AND cancelled_at IS NULL"),
    )
    op.create_index(
        op.f("ix_gatherings_host_id_start_at"), "gatherings", ["host_id", "start_at"], unique=False
    )
    op.create_index(op.f("ix_gatherings_updated_at"), "gatherings", ["updated_at"], unique=False)
    op.create_table(
        "listings",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("date", "friend", name="listingkind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("is_group", sa.Boolean(), nullable=False),
        sa.Column("headline", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("interests", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("geohash5", sa.Text(), nullable=False),
        sa.Column("search_lat", sa.Double(), nullable=False),
        sa.Column("search_lng", sa.Double(), nullable=False),
        sa.Column("feed_cell", sa.Integer(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("published_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "kind = 'friend' OR NOT is_group", name=op.f("ck_listings_group_is_friend_kind")
        ),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("fk_listings_owner_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_listings")),
    )
    op.create_index(op.f("ix_listings_expires_at"), "listings", ["expires_at"], unique=False)
    op.create_index(
        op.f("ix_listings_kind_feed_cell_published_at_id"),
        "listings",
        ["kind", "feed_cell", "published_at", "id"],
        unique=False,
        postgresql_where=sa.text("active"),
    )
    op.create_index(
        op.f("ix_listings_owner_id_created_at"),
        "listings",
        ["owner_id", "created_at"],
        unique=False,
    )
    op.create_index(op.f("ix_listings_updated_at"), "listings", ["updated_at"], unique=False)
    op.create_table(
        "notifications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("actor_id", sa.Uuid(), nullable=True),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column(
            "target",
            sa.Enum(
                "gathering",
                "guestList",
                "connection",
                "listingResponses",
                "signal",
                "voicemail",
                "agenda",
                "safetyKit",
                name="notificationtarget",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("target_id", sa.Uuid(), nullable=True),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["actor_id"], ["users.id"], name=op.f("fk_notifications_actor_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_notifications_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notifications")),
    )
    op.create_index(op.f("ix_notifications_actor_id"), "notifications", ["actor_id"], unique=False)
    op.create_index(
        op.f("ix_notifications_created_at"), "notifications", ["created_at"], unique=False
    )
    op.create_index(
        op.f("ix_notifications_target_id"), "notifications", ["target_id"], unique=False
    )
    op.create_index(
        op.f("ix_notifications_user_id_created_at_id"),
        "notifications",
        ["user_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "outbox_messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("recipient", sa.Text(), nullable=False),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("failure_count", sa.Integer(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_outbox_messages_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_outbox_messages")),
    )
    op.create_index(
        op.f("ix_outbox_messages_next_attempt_at"),
        "outbox_messages",
        ["next_attempt_at"],
        unique=False,
        postgresql_where=sa.text("sent_at IS NULL"),
    )
    op.create_index(
        op.f("ix_outbox_messages_sent_at"), "outbox_messages", ["sent_at"], unique=False
    )
    op.create_index(
        op.f("ix_outbox_messages_user_id"), "outbox_messages", ["user_id"], unique=False
    )
    op.create_table(
        "reports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("number", sa.Integer(), sa.Identity(always=False), nullable=False),
        sa.Column("reporter_id", sa.Uuid(), nullable=True),
        sa.Column("reported_user_id", sa.Uuid(), nullable=True),
        sa.Column(
            "target_type",
            sa.Enum(
                "user",
                "listing",
                "listingResponse",
                "gathering",
                "photo",
                "voicemail",
                "signal",
                name="targettype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("target_id", sa.Uuid(), nullable=False),
        sa.Column(
            "reason",
            sa.Enum(
                "threat",
                "childSafety",
                "harassment",
                "hate",
                "sexualContent",
                "scam",
                "other",
                name="reportreason",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("severity", sa.Integer(), nullable=False),
        sa.Column("details", sa.Text(), nullable=False),
        sa.Column("evidence_alias", sa.Text(), nullable=False),
        sa.Column("evidence_text", sa.Text(), nullable=False),
        sa.Column("evidence_key", sa.Text(), nullable=True),
        sa.Column(
            "state",
            sa.Enum(
                "open", "dismissed", "actioned", name="reportstate", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("resolved_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["reported_user_id"],
            ["users.id"],
            name=op.f("fk_reports_reported_user_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["reporter_id"], ["users.id"], name=op.f("fk_reports_reporter_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reports")),
        sa.UniqueConstraint("number", name=op.f("uq_reports_number")),
    )
    op.create_index(
        op.f("ix_reports_reported_user_id"), "reports", ["reported_user_id"], unique=False
    )
    op.create_index(op.f("ix_reports_reporter_id"), "reports", ["reporter_id"], unique=False)
    op.create_index(op.f("ix_reports_resolved_at"), "reports", ["resolved_at"], unique=False)
    op.create_index(op.f("ix_reports_state"), "reports", ["state"], unique=False)
    op.create_index(
        op.f("ix_reports_target_id_target_type"),
        "reports",
        ["target_id", "target_type"],
        unique=False,
    )
    op.create_table(
        "signals",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("geohash6", sa.Text(), nullable=True),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.CheckConstraint(
            "active = (geohash6 IS NOT NULL)", name=op.f("ck_signals_cell_only_while_active")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_signals_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_signals")),
        sa.UniqueConstraint("user_id", name=op.f("uq_signals_user_id")),
    )
    op.create_index(op.f("ix_signals_expires_at"), "signals", ["expires_at"], unique=False)
    op.create_index(op.f("ix_signals_geohash6"), "signals", ["geohash6"], unique=False)
    op.create_table(
        "staff_sessions",
        sa.Column("token_hash", sa.Text(), nullable=False),
        sa.Column("staff_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["staff_id"], ["staff_members.id"], name=op.f("fk_staff_sessions_staff_id")
        ),
        sa.PrimaryKeyConstraint("token_hash", name=op.f("pk_staff_sessions")),
    )
    op.create_index(
        op.f("ix_staff_sessions_staff_id"), "staff_sessions", ["staff_id"], unique=False
    )
    op.create_table(
        "waves",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("from_id", sa.Uuid(), nullable=False),
        sa.Column("to_id", sa.Uuid(), nullable=False),
        sa.Column(
            "line",
            sa.Enum(
                "hello",
                "coffee",
                "walk",
                "interests",
                name="waveline",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "distance_band",
            sa.Enum("sameCell", "adjacentCell", name="distanceband", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "state",
            sa.Enum("sent", "returned", "expired", name="wavestate", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["from_id"], ["users.id"], name=op.f("fk_waves_from_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["to_id"], ["users.id"], name=op.f("fk_waves_to_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_waves")),
    )
    op.create_index(op.f("ix_waves_expires_at"), "waves", ["expires_at"], unique=False)
    op.create_index(op.f("ix_waves_from_id"), "waves", ["from_id"], unique=False)
    op.create_index(
        op.f("ix_waves_from_id_to_id"),
        "waves",
        ["from_id", "to_id"],
        unique=True,
        postgresql_where=sa.text("state = 'sent'"),
    )
    op.create_index(op.f("ix_waves_to_id"), "waves", ["to_id"], unique=False)
    op.create_table(
        "album_photos",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("gathering_id", sa.Uuid(), nullable=False),
        sa.Column("uploader_id", sa.Uuid(), nullable=False),
        sa.Column("image_key", sa.Text(), nullable=False),
        sa.Column("thumbnail_key", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["gathering_id"],
            ["gatherings.id"],
            name=op.f("fk_album_photos_gathering_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["uploader_id"],
            ["users.id"],
            name=op.f("fk_album_photos_uploader_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_album_photos")),
    )
    op.create_index(
        op.f("ix_album_photos_gathering_id_created_at_id"),
        "album_photos",
        ["gathering_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_album_photos_uploader_id_gathering_id"),
        "album_photos",
        ["uploader_id", "gathering_id"],
        unique=False,
    )
    op.create_table(
        "announcements",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("gathering_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["author_id"], ["users.id"], name=op.f("fk_announcements_author_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["gathering_id"],
            ["gatherings.id"],
            name=op.f("fk_announcements_gathering_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_announcements")),
    )
    op.create_index(
        op.f("ix_announcements_author_id"), "announcements", ["author_id"], unique=False
    )
    op.create_index(
        op.f("ix_announcements_gathering_id_created_at_id"),
        "announcements",
        ["gathering_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "appointments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("connection_id", sa.Uuid(), nullable=False),
        sa.Column("proposer_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("call", "meeting", name="appointmentkind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "state",
            sa.Enum(
                "proposed",
                "accepted",
                "declined",
                "cancelled",
                name="appointmentstate",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("start_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("end_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("location", sa.Text(), nullable=True),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "(kind = 'meeting') = (location IS NOT NULL)",
            name=op.f("ck_appointments_meeting_has_location"),
        ),
        sa.ForeignKeyConstraint(
            ["connection_id"],
            ["connections.id"],
            name=op.f("fk_appointments_connection_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["proposer_id"],
            ["users.id"],
            name=op.f("fk_appointments_proposer_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_appointments")),
    )
    op.create_index(
        op.f("ix_appointments_connection_id"), "appointments", ["connection_id"], unique=False
    )
    op.create_index(op.f("ix_appointments_end_at"), "appointments", ["end_at"], unique=False)
    op.create_index(
        op.f("ix_appointments_proposer_id"), "appointments", ["proposer_id"], unique=False
    )
    op.create_table(
        "attendee_opt_ins",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("gathering_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["gathering_id"],
            ["gatherings.id"],
            name=op.f("fk_attendee_opt_ins_gathering_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_attendee_opt_ins_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_attendee_opt_ins")),
        sa.UniqueConstraint(
            "gathering_id", "user_id", name=op.f("uq_attendee_opt_ins_gathering_id_user_id")
        ),
    )
    op.create_index(
        op.f("ix_attendee_opt_ins_user_id"), "attendee_opt_ins", ["user_id"], unique=False
    )
    op.create_table(
        "audit_entries",
        sa.Column("id", sa.Integer(), sa.Identity(always=False), nullable=False),
        sa.Column("staff_id", sa.Uuid(), nullable=False),
        sa.Column(
            "action",
            sa.Enum(
                "dismiss",
                "warn",
                "suspend",
                "removeContent",
                "reinstate",
                "signIn",
                "grantAccess",
                "revokeAccess",
                name="auditaction",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("report_id", sa.Uuid(), nullable=True),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["report_id"],
            ["reports.id"],
            name=op.f("fk_audit_entries_report_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["staff_id"], ["staff_members.id"], name=op.f("fk_audit_entries_staff_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_audit_entries_user_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_audit_entries")),
    )
    op.create_index(
        op.f("ix_audit_entries_created_at"), "audit_entries", ["created_at"], unique=False
    )
    op.create_index(
        op.f("ix_audit_entries_report_id"), "audit_entries", ["report_id"], unique=False
    )
    op.create_index(op.f("ix_audit_entries_staff_id"), "audit_entries", ["staff_id"], unique=False)
    op.create_index(op.f("ix_audit_entries_user_id"), "audit_entries", ["user_id"], unique=False)
    op.create_table(
        "calls",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("connection_id", sa.Uuid(), nullable=True),
        sa.Column("caller_id", sa.Uuid(), nullable=False),
        sa.Column("callee_id", sa.Uuid(), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "ringing",
                "active",
                "ended",
                "missed",
                "declined",
                name="callstate",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("accepted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("ended_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("caller_socket_id", sa.Text(), nullable=True),
        sa.Column("callee_socket_id", sa.Text(), nullable=True),
        sa.Column("caller_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("callee_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["callee_id"], ["users.id"], name=op.f("fk_calls_callee_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["caller_id"], ["users.id"], name=op.f("fk_calls_caller_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["connection_id"],
            ["connections.id"],
            name=op.f("fk_calls_connection_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_calls")),
    )
    op.create_index(
        op.f("ix_calls_callee_id_started_at_id"),
        "calls",
        ["callee_id", "started_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_calls_callee_socket_id"),
        "calls",
        ["callee_socket_id"],
        unique=False,
        postgresql_where=sa.text("state IN ('ringing', 'active')"),
    )
    op.create_index(op.f("ix_calls_caller_id"), "calls", ["caller_id"], unique=False)
    op.create_index(
        op.f("ix_calls_caller_socket_id"),
        "calls",
        ["caller_socket_id"],
        unique=False,
        postgresql_where=sa.text("state IN ('ringing', 'active')"),
    )
    op.create_index(op.f("ix_calls_connection_id"), "calls", ["connection_id"], unique=False)
    op.create_table(
        "gathering_access_grants",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("gathering_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "source",
            sa.Enum("code", "host", name="accessgrantsource", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("is_dismissed", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["gathering_id"],
            ["gatherings.id"],
            name=op.f("fk_gathering_access_grants_gathering_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_gathering_access_grants_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_gathering_access_grants")),
        sa.UniqueConstraint(
            "gathering_id", "user_id", name=op.f("uq_gathering_access_grants_gathering_id_user_id")
        ),
    )
    op.create_index(
        op.f("ix_gathering_access_grants_user_id"),
        "gathering_access_grants",
        ["user_id"],
        unique=False,
    )
    op.create_table(
        "invites",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("gathering_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "requested",
                "approved",
                "declined",
                "withdrawn",
                "checkedIn",
                name="invitestate",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("accepted_rules_version", sa.Integer(), nullable=False),
        sa.Column("rules_accepted_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("requested_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["gathering_id"],
            ["gatherings.id"],
            name=op.f("fk_invites_gathering_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_invites_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_invites")),
        sa.UniqueConstraint(
            "gathering_id", "user_id", name=op.f("uq_invites_gathering_id_user_id")
        ),
    )
    op.create_index(op.f("ix_invites_user_id"), "invites", ["user_id"], unique=False)
    op.create_table(
        "listing_responses",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("listing_id", sa.Uuid(), nullable=False),
        sa.Column("from_id", sa.Uuid(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "pending",
                "accepted",
                "ignored",
                name="listingresponsestate",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["from_id"], ["users.id"], name=op.f("fk_listing_responses_from_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["listing_id"],
            ["listings.id"],
            name=op.f("fk_listing_responses_listing_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_listing_responses")),
        sa.UniqueConstraint(
            "listing_id", "from_id", name=op.f("uq_listing_responses_listing_id_from_id")
        ),
    )
    op.create_index(
        op.f("ix_listing_responses_from_id"), "listing_responses", ["from_id"], unique=False
    )
    op.create_table(
        "safety_plans",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("location", sa.Text(), nullable=False),
        sa.Column("start_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("check_in_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("emergency_number", sa.Text(), nullable=False),
        sa.Column("member_name", sa.Text(), nullable=False),
        sa.Column("contact_name", sa.Text(), nullable=False),
        sa.Column("contact_phone", sa.Text(), nullable=False),
        sa.Column("link_token", sa.Text(), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "armed",
                "checkedIn",
                "alerted",
                "cancelled",
                name="safetyplanstate",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("alerted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_manual_alert", sa.Boolean(), nullable=False),
        sa.Column("alert_message_id", sa.Uuid(), nullable=True),
        sa.Column("closed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "(closed_at IS NULL) = (state IN ('armed', 'alerted'))",
            name=op.f("ck_safety_plans_closed_at_matches_state"),
        ),
        sa.ForeignKeyConstraint(
            ["alert_message_id"],
            ["outbox_messages.id"],
            name=op.f("fk_safety_plans_alert_message_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_safety_plans_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_safety_plans")),
        sa.UniqueConstraint("link_token", name=op.f("uq_safety_plans_link_token")),
    )
    op.create_index(
        op.f("ix_safety_plans_alert_message_id"), "safety_plans", ["alert_message_id"], unique=False
    )
    op.create_index(
        op.f("ix_safety_plans_check_in_at"),
        "safety_plans",
        ["check_in_at"],
        unique=False,
        postgresql_where=sa.text("state = 'armed'"),
    )
    op.create_index(op.f("ix_safety_plans_user_id"), "safety_plans", ["user_id"], unique=False)
    op.create_index(
        "uq_safety_plans_open",
        "safety_plans",
        ["user_id"],
        unique=True,
        postgresql_where=sa.text("closed_at IS NULL"),
    )
    op.create_table(
        "schedule_slots",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("weekday", sa.Integer(), nullable=True),
        sa.Column("start_min", sa.Integer(), nullable=True),
        sa.Column("end_min", sa.Integer(), nullable=True),
        sa.Column("connection_id", sa.Uuid(), nullable=True),
        sa.Column("starts_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "(connection_id IS NULL) = (starts_at IS NULL)",
            name=op.f("ck_schedule_slots_one_off_complete"),
        ),
        sa.CheckConstraint(
            "num_nonnulls(weekday, start_min, end_min) = 3 * num_nulls(starts_at)",
            name=op.f("ck_schedule_slots_weekly_or_one_off"),
        ),
        sa.CheckConstraint(
            "start_min BETWEEN 0 AND 1439 AND end_min BETWEEN 0 AND 1440",
            name=op.f("ck_schedule_slots_minute_range"),
        ),
        sa.CheckConstraint("weekday BETWEEN 0 AND 6", name=op.f("ck_schedule_slots_weekday_range")),
        sa.ForeignKeyConstraint(
            ["connection_id"],
            ["connections.id"],
            name=op.f("fk_schedule_slots_connection_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_schedule_slots_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_schedule_slots")),
    )
    op.create_index(
        op.f("ix_schedule_slots_connection_id"), "schedule_slots", ["connection_id"], unique=False
    )
    op.create_index(op.f("ix_schedule_slots_user_id"), "schedule_slots", ["user_id"], unique=False)
    op.create_table(
        "seat_subscriptions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("gathering_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["gathering_id"],
            ["gatherings.id"],
            name=op.f("fk_seat_subscriptions_gathering_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_seat_subscriptions_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_seat_subscriptions")),
        sa.UniqueConstraint(
            "gathering_id", "user_id", name=op.f("uq_seat_subscriptions_gathering_id_user_id")
        ),
    )
    op.create_index(
        op.f("ix_seat_subscriptions_user_id"), "seat_subscriptions", ["user_id"], unique=False
    )
    op.create_table(
        "attendee_selections",
        sa.Column("gathering_id", sa.Uuid(), nullable=False),
        sa.Column("selector_id", sa.Uuid(), nullable=False),
        sa.Column("selected_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["gathering_id", "selector_id"],
            ["attendee_opt_ins.gathering_id", "attendee_opt_ins.user_id"],
            name=op.f("fk_attendee_selections_gathering_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["selected_id"],
            ["users.id"],
            name=op.f("fk_attendee_selections_selected_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["selector_id"],
            ["users.id"],
            name=op.f("fk_attendee_selections_selector_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint(
            "gathering_id", "selector_id", "selected_id", name=op.f("pk_attendee_selections")
        ),
    )
    op.create_index(
        op.f("ix_attendee_selections_selected_id"),
        "attendee_selections",
        ["selected_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_attendee_selections_selector_id"),
        "attendee_selections",
        ["selector_id"],
        unique=False,
    )
    op.create_table(
        "call_dismissals",
        sa.Column("call_id", sa.Uuid(), nullable=False),
        sa.Column("had_voicemail", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["call_id"], ["calls.id"], name=op.f("fk_call_dismissals_call_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("call_id", name=op.f("pk_call_dismissals")),
    )
    op.create_table(
        "voicemails",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("call_id", sa.Uuid(), nullable=False),
        sa.Column("from_id", sa.Uuid(), nullable=False),
        sa.Column("to_id", sa.Uuid(), nullable=False),
        sa.Column("audio_key", sa.Text(), nullable=False),
        sa.Column("duration_sec", sa.Integer(), nullable=False),
        sa.Column("waveform", sa.ARRAY(sa.SmallInteger()), nullable=False),
        sa.Column("heard", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["call_id"], ["calls.id"], name=op.f("fk_voicemails_call_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["from_id"], ["users.id"], name=op.f("fk_voicemails_from_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["to_id"], ["users.id"], name=op.f("fk_voicemails_to_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_voicemails")),
        sa.UniqueConstraint("call_id", name=op.f("uq_voicemails_call_id")),
    )
    op.create_index(op.f("ix_voicemails_from_id"), "voicemails", ["from_id"], unique=False)
    op.create_index(op.f("ix_voicemails_to_id"), "voicemails", ["to_id"], unique=False)


def downgrade() -> None:
    op.drop_index(op.f("ix_voicemails_to_id"), table_name="voicemails")
    op.drop_index(op.f("ix_voicemails_from_id"), table_name="voicemails")
    op.drop_table("voicemails")
    op.drop_table("call_dismissals")
    op.drop_index(op.f("ix_attendee_selections_selector_id"), table_name="attendee_selections")
    op.drop_index(op.f("ix_attendee_selections_selected_id"), table_name="attendee_selections")
    op.drop_table("attendee_selections")
    op.drop_index(op.f("ix_seat_subscriptions_user_id"), table_name="seat_subscriptions")
    op.drop_table("seat_subscriptions")
    op.drop_index(op.f("ix_schedule_slots_user_id"), table_name="schedule_slots")
    op.drop_index(op.f("ix_schedule_slots_connection_id"), table_name="schedule_slots")
    op.drop_table("schedule_slots")
    op.drop_index(
        "uq_safety_plans_open",
        table_name="safety_plans",
        postgresql_where=sa.text("closed_at IS NULL"),
    )
    op.drop_index(op.f("ix_safety_plans_user_id"), table_name="safety_plans")
    op.drop_index(
        op.f("ix_safety_plans_check_in_at"),
        table_name="safety_plans",
        postgresql_where=sa.text("state = 'armed'"),
    )
    op.drop_index(op.f("ix_safety_plans_alert_message_id"), table_name="safety_plans")
    op.drop_table("safety_plans")
    op.drop_index(op.f("ix_listing_responses_from_id"), table_name="listing_responses")
    op.drop_table("listing_responses")
    op.drop_index(op.f("ix_invites_user_id"), table_name="invites")
    op.drop_table("invites")
    op.drop_index(op.f("ix_gathering_access_grants_user_id"), table_name="gathering_access_grants")
    op.drop_table("gathering_access_grants")
    op.drop_index(op.f("ix_calls_connection_id"), table_name="calls")
    op.drop_index(
        op.f("ix_calls_caller_socket_id"),
        table_name="calls",
        postgresql_where=sa.text("state IN ('ringing', 'active')"),
    )
    op.drop_index(op.f("ix_calls_caller_id"), table_name="calls")
    op.drop_index(
        op.f("ix_calls_callee_socket_id"),
        table_name="calls",
        postgresql_where=sa.text("state IN ('ringing', 'active')"),
    )
    op.drop_index(op.f("ix_calls_callee_id_started_at_id"), table_name="calls")
    op.drop_table("calls")
    op.drop_index(op.f("ix_audit_entries_user_id"), table_name="audit_entries")
    op.drop_index(op.f("ix_audit_entries_staff_id"), table_name="audit_entries")
    op.drop_index(op.f("ix_audit_entries_report_id"), table_name="audit_entries")
    op.drop_index(op.f("ix_audit_entries_created_at"), table_name="audit_entries")
    op.drop_table("audit_entries")
    op.drop_index(op.f("ix_attendee_opt_ins_user_id"), table_name="attendee_opt_ins")
    op.drop_table("attendee_opt_ins")
    op.drop_index(op.f("ix_appointments_proposer_id"), table_name="appointments")
    op.drop_index(op.f("ix_appointments_end_at"), table_name="appointments")
    op.drop_index(op.f("ix_appointments_connection_id"), table_name="appointments")
    op.drop_table("appointments")
    op.drop_index(op.f("ix_announcements_gathering_id_created_at_id"), table_name="announcements")
    op.drop_index(op.f("ix_announcements_author_id"), table_name="announcements")
    op.drop_table("announcements")
    op.drop_index(op.f("ix_album_photos_uploader_id_gathering_id"), table_name="album_photos")
    op.drop_index(op.f("ix_album_photos_gathering_id_created_at_id"), table_name="album_photos")
    op.drop_table("album_photos")
    op.drop_index(op.f("ix_waves_to_id"), table_name="waves")
    op.drop_index(
        op.f("ix_waves_from_id_to_id"),
        table_name="waves",
        postgresql_where=sa.text("state = 'sent'"),
    )
    op.drop_index(op.f("ix_waves_from_id"), table_name="waves")
    op.drop_index(op.f("ix_waves_expires_at"), table_name="waves")
    op.drop_table("waves")
    op.drop_index(op.f("ix_staff_sessions_staff_id"), table_name="staff_sessions")
    op.drop_table("staff_sessions")
    op.drop_index(op.f("ix_signals_geohash6"), table_name="signals")
    op.drop_index(op.f("ix_signals_expires_at"), table_name="signals")
    op.drop_table("signals")
    op.drop_index(op.f("ix_reports_target_id_target_type"), table_name="reports")
    op.drop_index(op.f("ix_reports_state"), table_name="reports")
    op.drop_index(op.f("ix_reports_resolved_at"), table_name="reports")
    op.drop_index(op.f("ix_reports_reporter_id"), table_name="reports")
    op.drop_index(op.f("ix_reports_reported_user_id"), table_name="reports")
    op.drop_table("reports")
    op.drop_index(op.f("ix_outbox_messages_user_id"), table_name="outbox_messages")
    op.drop_index(op.f("ix_outbox_messages_sent_at"), table_name="outbox_messages")
    op.drop_index(
        op.f("ix_outbox_messages_next_attempt_at"),
        table_name="outbox_messages",
        postgresql_where=sa.text("sent_at IS NULL"),
    )
    op.drop_table("outbox_messages")
    op.drop_index(op.f("ix_notifications_user_id_created_at_id"), table_name="notifications")
    op.drop_index(op.f("ix_notifications_target_id"), table_name="notifications")
    op.drop_index(op.f("ix_notifications_created_at"), table_name="notifications")
    op.drop_index(op.f("ix_notifications_actor_id"), table_name="notifications")
    op.drop_table("notifications")
    op.drop_index(op.f("ix_listings_updated_at"), table_name="listings")
    op.drop_index(op.f("ix_listings_owner_id_created_at"), table_name="listings")
    op.drop_index(
        op.f("ix_listings_kind_feed_cell_published_at_id"),
        table_name="listings",
        postgresql_where=sa.text("active"),
    )
    op.drop_index(op.f("ix_listings_expires_at"), table_name="listings")
    op.drop_table("listings")
    op.drop_index(op.f("ix_gatherings_updated_at"), table_name="gatherings")
    op.drop_index(op.f("ix_gatherings_host_id_start_at"), table_name="gatherings")
    op.drop_index(
        op.f("ix_gatherings_feed_cell_start_at_id"),
        table_name="gatherings",
        postgresql_include=["search_lat", "search_lng", "host_id"],
        postgresql_where=sa.text("visibility = 'public' AND cancelled_at IS NULL"),
    )
    op.drop_table("gatherings")
    op.drop_index(op.f("ix_connections_user_b_id"), table_name="connections")
    op.drop_table("connections")
    op.drop_index(op.f("ix_cell_subscriptions_cell_hash"), table_name="cell_subscriptions")
    op.drop_table("cell_subscriptions")
    op.drop_index(op.f("ix_blocks_blocked_id"), table_name="blocks")
    op.drop_table("blocks")
    op.drop_index(op.f("ix_users_updated_at"), table_name="users")
    op.drop_index(op.f("ix_users_purge_at"), table_name="users")
    op.drop_table("users")
    op.drop_table("sweep_checkpoints")
    op.drop_table("staff_members")
    op.drop_index(op.f("ix_sign_in_challenges_expires_at"), table_name="sign_in_challenges")
    op.drop_table("sign_in_challenges")
    op.drop_index(op.f("ix_rate_limit_hits_key_hash_expires_at"), table_name="rate_limit_hits")
    op.drop_index(op.f("ix_rate_limit_hits_expires_at"), table_name="rate_limit_hits")
    op.drop_table("rate_limit_hits")
    op.drop_table("identifier_bans")
    op.drop_index(op.f("ix_auth_sessions_identifier"), table_name="auth_sessions")
    op.drop_index(op.f("ix_auth_sessions_expires_at"), table_name="auth_sessions")
    op.drop_table("auth_sessions")
